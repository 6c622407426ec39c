import { killAllPhones } from './phone';

afterEach(() => {
    // A test that expects a crash report takes it with `phone.takeReportedErrors()`.
    expect(killAllPhones()).toEqual([]);
});
