export { RedeemScreen as default } from '../../../../../features/rewards/redeem-screen';
