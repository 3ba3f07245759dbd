import { describeShard } from './describe-shard';

describeShard(__filename);
