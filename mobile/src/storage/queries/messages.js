export const MESSAGE_INDEXES = [
    `CREATE INDEX IF NOT EXISTS messages_by_channel ON stored_records (collection, data ->> 'channelId', data ->> 'sentAt')
     WHERE collection = 'messages'`,
];
