import { createDemoOrganization } from './demoUser.mjs';
import { LOGINS } from './logins.mjs';

const COLLEAGUES = {
    lena: { displayName: 'Lena Brandt', email: LOGINS.lead.identifier, role: 'lead', personnelNumber: '1004' },
    tobias: { displayName: 'Tobias Reimers', email: 'tobias@nordbau.example', role: 'lead', personnelNumber: '1009' },
    marek: { displayName: 'Marek Kowalski', username: LOGINS.worker.identifier, personnelNumber: '1021' },
    ana: { displayName: 'Ana Dumitru', username: 'ana', personnelNumber: '1027' },
    jonas: { displayName: 'Jonas Weber', email: 'jonas@nordbau.example', personnelNumber: '1030' },
    emre: { displayName: 'Emre Yıldız', username: 'emre', personnelNumber: '1034' },
    max: { displayName: 'Maximilian Schulze-Rosenthal', username: 'max', personnelNumber: '1038' },
    finn: { displayName: 'Finn Petersen', username: LOGINS.newWorker.identifier, personnelNumber: '1042' },
};

export async function seedPeople(backend) {
    const petra = await createDemoOrganization(backend, {
        name: 'Nordbau GmbH',
        adminName: 'Petra Hansen',
        adminEmail: LOGINS.admin.identifier,
    });
    const entries = await Promise.all(
        Object.entries(COLLEAGUES).map(async ([name, values]) => [name, await petra.createColleague(values)]),
    );
    return { petra, ...Object.fromEntries(entries) };
}
