export { ChatTabScreen as default } from '../../../features/chat/chat-tab-screen';
