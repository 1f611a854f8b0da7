import { addMonths } from 'date-fns';
export const SEED_ACCOUNTS = {
    driver: { phone: '+27825550101', fullName: 'Thandi Mokoena', role: 'driver' },
    member: { phone: '+27825550103', fullName: 'Lerato Mokoena', role: 'driver' },
    driverWithoutPlan: { phone: '+27825550105', fullName: 'Pieter van Wyk', role: 'driver' },
    agent: { phone: '+27825550201', fullName: 'Naledi Dlamini', role: 'agent' },
    secondAgent: { phone: '+27825550202', fullName: 'Yusuf Adams', role: 'agent' },
    claimsHandler: { phone: '+27825550301', fullName: 'Priya Naidoo', role: 'claimsHandler' },
};
export function seedAccounts({ users, plans }, clock) {
    const seedUsers = Object.fromEntries(Object.entries(SEED_ACCOUNTS).map(([key, account]) => [key, users.createUser(account)]));
    plans.grantPlan(seedUsers.driver.id, 'family', addMonths(clock.now(), 1));
    return seedUsers;
}
