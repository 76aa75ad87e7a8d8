// Everything that the app asks of its server. Each call resolves with the reply, or rejects with
// an ApiError.

import type {
    Challenge,
    CodeProof,
    Device,
    EnrollRequest,
    ForgotRequest,
    LoginReply,
    LoginRequest,
    PasswordChange,
    ResetRequest,
    SignedIn,
    UnlockSecret,
    VerifyCodeRequest,
} from "../../contract/access";
import type {
    AccountDraft,
    AccountRequest,
    OpenedAccount,
    Portfolio,
} from "../../contract/accounts";
import type { AuditEvent, Preferences } from "../../contract/alerts";
import type { BankLink, BankRemoval, BankVerification, NewBankLink } from "../../contract/banks";
import type { Beneficiary, BeneficiarySet } from "../../contract/beneficiaries";
import type { Company, List, PageQuery } from "../../contract/common";
import type { DocumentList, DocumentQuery } from "../../contract/documents";
import type { Fund, NavHistory } from "../../contract/funds";
import type { ExportQuery, HistoryQuery, Transaction } from "../../contract/history";
import type { Gains, Holding, HoldingChange } from "../../contract/holdings";
import type { IraStanding } from "../../contract/ira";
import type {
    Market,
    Order,
    OrderDraft,
    OrderQuery,
    OrderRequest,
    OrderReview,
} from "../../contract/orders";
import type { ChartRange, Performance } from "../../contract/performance";
import type { NewPlan, Plan, PlanChange } from "../../contract/plans";
import type { Profile, ProfileChange } from "../../contract/profile";
import type { ApiError } from "./apiError";

/** What the session says about one call as it starts, and how it hears the outcome. */
export interface Call {
    token: string | undefined;
    /** The user did not cause it, so it must not keep them signed in. */
    isBackground: boolean;
    onEnd: (error?: ApiError) => void;
}

export interface Api {
    /** From now on, every call begins by asking `startCall`. */
    connect(startCall: () => Call): void;
    health(): Promise<void>;
    company(): Promise<Company>;

    login(request: LoginRequest): Promise<LoginReply>;
    verifyCode(request: VerifyCodeRequest): Promise<SignedIn>;
    resendCode(challengeId: string): Promise<void>;
    forgotPassword(request: ForgotRequest): Promise<Challenge>;
    resetPassword(request: ResetRequest): Promise<void>;
    changePassword(change: PasswordChange): Promise<void>;
    enroll(request: EnrollRequest): Promise<Challenge>;
    issueUnlockSecret(): Promise<UnlockSecret>;
    revokeUnlockSecret(): Promise<void>;
    unlock(secret: UnlockSecret): Promise<SignedIn>;
    reportActivity(): Promise<void>;
    logout(): Promise<void>;
    devices(): Promise<List<Device>>;
    removeDevice(id: string): Promise<void>;

    profile(): Promise<Profile>;
    changeProfile(change: ProfileChange): Promise<Profile | Challenge>;
    verifyMobile(proof: CodeProof): Promise<Profile | Challenge>;
    bankLinks(): Promise<List<BankLink>>;
    addBankLink(bank: NewBankLink): Promise<BankLink | Challenge>;
    verifyBankLink(id: string, deposits: BankVerification): Promise<BankLink>;
    removeBankLink(id: string, removal: BankRemoval): Promise<object | Challenge>;
    preferences(): Promise<Preferences>;
    changePreferences(change: Partial<Preferences>): Promise<Preferences>;
    auditEvents(query: PageQuery): Promise<List<AuditEvent>>;
    disputeEvent(id: string): Promise<void>;

    funds(): Promise<List<Fund>>;
    navHistory(fundId: string, range: ChartRange): Promise<NavHistory>;
    market(): Promise<Market>;

    portfolio(): Promise<Portfolio>;
    reviewAccount(draft: AccountDraft): Promise<OrderReview>;
    openAccount(request: AccountRequest): Promise<OpenedAccount>;
    holding(accountId: string, fundId: string): Promise<Holding>;
    changeHolding(accountId: string, fundId: string, change: HoldingChange): Promise<Holding>;
    gains(accountId: string, year: number): Promise<Gains>;
    iraStanding(): Promise<IraStanding>;
    beneficiaries(accountId: string): Promise<List<Beneficiary>>;
    saveBeneficiaries(set: BeneficiarySet): Promise<List<Beneficiary>>;

    // With no account, these three cover them all.
    performance(accountId: string | undefined, range: ChartRange): Promise<Performance>;
    transactions(accountId: string | undefined, query: HistoryQuery): Promise<List<Transaction>>;
    exportHistory(accountId: string | undefined, query: ExportQuery): Promise<ArrayBuffer>;

    orders(query: OrderQuery): Promise<List<Order>>;
    order(id: string): Promise<Order>;
    reviewOrder(draft: OrderDraft): Promise<OrderReview>;
    placeOrder(request: OrderRequest): Promise<Order>;
    cancelOrder(id: string): Promise<Order>;

    plans(): Promise<List<Plan>>;
    createPlan(plan: NewPlan): Promise<Plan>;
    changePlan(id: string, change: PlanChange): Promise<Plan>;
    deletePlan(id: string): Promise<void>;

    documents(query: DocumentQuery): Promise<DocumentList>;
    documentFile(id: string): Promise<ArrayBuffer>;
}
