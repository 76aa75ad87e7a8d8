import { type ReactElement, useEffect } from "react";
import { useWatch } from "react-hook-form";
import type { BankLink } from "../../../contract/banks";
import type { Fund } from "../../../contract/funds";
import { useIsOnline } from "../../api/connection";
import Button from "../../components/buttons/Button";
import ProgressBar from "../../components/feedback/ProgressBar";
import FieldMessage from "../../components/fields/FieldMessage";
import InnerPage from "../../components/layout/InnerPage";
import LeaveGuard from "../../components/overlays/LeaveGuard";
import OfflineNotice from "../../components/status/OfflineNotice";
import WriteError from "../../components/status/WriteError";
import AppText from "../../components/text/AppText";
import { focusNewPage } from "../../device/pageFocus";
import { useAndroidBack } from "../../navigation/useAndroidBack";
import { useAnnouncement } from "../../utils/useAnnouncement";
import PlaceButton from "../trade/PlaceButton";
import UnansweredOrders from "../trade/UnansweredOrders";
import { isUnsent } from "../trade/usePlacement";
import { useSignature } from "../trade/useSignature";
import { type ApplicationValues, STEP_TITLES, STEPS } from "./application";
import FundingStep from "./FundingStep";
import FundStep from "./FundStep";
import OpenedSheet from "./OpenedSheet";
import RegistrationStep from "./RegistrationStep";
import ReviewStep from "./ReviewStep";
import { useApplication } from "./useApplication";

interface WizardProps {
    funds: readonly Fund[];
    banks: readonly BankLink[];
    startingValues: ApplicationValues;
}

export default function Wizard({ funds, banks, startingValues }: WizardProps): ReactElement {
    const isConnected = useIsOnline();
    const { form, step, reviewing, reviewed, placement, stepForward, stepBack } =
        useApplication(startingValues);
    const signature = useSignature(reviewed);
    const { control, formState } = form;
    const fundId = useWatch({ control, name: "fundId" });
    const fund = funds.find(({ id }) => id === fundId);
    const stepWords = `Step ${step + 1} of ${STEP_TITLES.length}`;
    const onBack =
        step > STEPS.registration && placement.doubt !== "unknown" ? stepBack : undefined;
    useAndroidBack(onBack);
    useEffect(() => focusNewPage(), [step]);
    useAnnouncement(`${stepWords}: ${STEP_TITLES[step]}`);

    const footer = reviewed ? (
        <PlaceButton
            label="Open account"
            placement={placement}
            draft={reviewed.draft}
            signature={signature}
        />
    ) : (
        <>
            {step === STEPS.fund && <FieldMessage error={formState.errors.fundId?.message} />}
            {isConnected ? <WriteError write={reviewing} /> : <OfflineNotice />}
            <Button label="Continue" busy={reviewing.isBusy} onPress={stepForward} />
        </>
    );

    return (
        <>
            {/* Each step is a page of its own, which starts from its top. */}
            <InnerPage
                key={step}
                title="Open an account"
                subtitle={stepWords}
                onBack={onBack}
                footer={footer}
            >
                <ProgressBar label={stepWords} fraction={(step + 1) / STEP_TITLES.length} />
                {step === STEPS.registration && !placement.doubt && <UnansweredOrders />}
                <AppText variant="section" heading={2}>
                    {STEP_TITLES[step]}
                </AppText>
                {step === STEPS.registration && (
                    <RegistrationStep control={control} onSubmit={stepForward} />
                )}
                {step === STEPS.fund && <FundStep control={control} funds={funds} />}
                {step === STEPS.funding && (
                    <FundingStep
                        control={control}
                        fund={fund}
                        banks={banks}
                        onSubmit={stepForward}
                    />
                )}
                {reviewed && (
                    <ReviewStep
                        reviewed={reviewed}
                        fund={fund}
                        banks={banks}
                        signature={signature}
                    />
                )}
            </InnerPage>
            {placement.order && (
                <OpenedSheet order={placement.order} wasInDoubt={placement.doubt !== undefined} />
            )}
            <LeaveGuard
                title="Discard this application?"
                when={formState.isDirty && isUnsent(placement)}
            />
        </>
    );
}
