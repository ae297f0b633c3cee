export type { Store } from '@/db/store';
export type { Topic } from '@/db/transaction';
