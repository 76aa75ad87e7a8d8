import { randomUUID } from "node:crypto";
import { checkMobile } from "../../../../rules/mobile";
import { bankLink, DEPOSITS } from "./fixedData";
import { behindCode, byId, pageOf, refuse } from "./replies";

export function profileCalls(state) {
    return {
        profile: () => state.profile,
        changeProfile: ({
            email = state.profile.email,
            address = state.profile.address,
            mobile,
            ...proof
        }) =>
            behindCode(proof, () =>
                Object.assign(
                    state.profile,
                    { email, address },
                    mobile && { mobile: checkMobile(mobile).value, mobileVerified: false },
                ),
            ),
        verifyMobile: (proof) =>
            behindCode(proof, () => Object.assign(state.profile, { mobileVerified: true })),

        bankLinks: () => ({ items: state.bankLinks }),
        addBankLink: ({ bankName, accountType, accountNumber, ...proof }) =>
            behindCode(proof, () => {
                const added = bankLink({
                    id: randomUUID(),
                    bankName,
                    accountType,
                    last4: accountNumber.slice(-4),
                    verified: false,
                });
                state.bankLinks.push(added);
                return added;
            }),
        verifyBankLink(id, { first, second }) {
            const bank = byId(state.bankLinks, id);
            bank.verified = [first, second].sort().join() === DEPOSITS.join();
            if (bank.verified) return bank;
            bank.triesLeft -= 1;
            return refuse({
                code: "wrong_deposits",
                message: "Those amounts don’t match the deposits.",
            });
        },
        removeBankLink: (id, proof) =>
            behindCode(proof, () => {
                state.bankLinks = state.bankLinks.filter((bank) => bank.id !== id);
            }),

        preferences: () => state.preferences,
        changePreferences: (change) => Object.assign(state.preferences, change),
        auditEvents: (query) => pageOf(state.auditEvents, query),
        disputeEvent() {
            state.profile.disputed = true;
        },
    };
}
