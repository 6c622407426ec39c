export const DEMO_PASSWORD = 'chalkline-demo';

export const LOGINS = {
    admin: { identifier: 'petra@nordbau.example', description: 'Office admin of Nordbau' },
    lead: { identifier: 'lena@nordbau.example', description: 'Site lead of Hall 3' },
    worker: { identifier: 'marek', description: 'Worker on Hall 3' },
    newWorker: { identifier: 'finn', description: 'Worker without a project' },
    otherAdmin: { identifier: 'sven@suedwerk.example', description: 'Office admin of a second company' },
    emptyAdmin: { identifier: 'admin@newco.example', description: 'Office admin of an empty company' },
};

export const TEST_LOGINS = Object.values(LOGINS);
