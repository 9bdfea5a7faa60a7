export type ChatRouteParams = {
  Chat: undefined;
  Thread: {threadId: string};
  NewThread:
    | {
        subject?: string;
        body?: string;
        recipientRole?: 'assistant' | 'gp';
        triageSessionId?: string;
      }
    | undefined;
};
