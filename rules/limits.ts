/** Anything past one of these is refused at once, with the reason. */
export const LIMITS = {
    requestBytes: 64 * 1024,
    uploadBytes: 20 * 1024 * 1024,
    rowsPerPage: 200,
    beneficiariesPerAccount: 20,
    banksPerUser: 10,
    accountsPerUser: 50,
    plansPerUser: 100,
} as const;
