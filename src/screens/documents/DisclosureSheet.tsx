import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import type { ConsentText } from "../../../rules/consents";
import { useProfile } from "../../api/queries";
import type { WriteStatus } from "../../api/useWrite";
import Button from "../../components/buttons/Button";
import Notice from "../../components/feedback/Notice";
import Sheet from "../../components/overlays/Sheet";
import WriteError from "../../components/status/WriteError";
import AppText from "../../components/text/AppText";

interface DisclosureSheetProps {
    terms: ConsentText;
    write: WriteStatus;
    onAgree: () => void;
    onClose: () => void;
}

export default function DisclosureSheet({
    terms,
    write,
    onAgree,
    onClose,
}: DisclosureSheetProps): ReactElement {
    const profile = useProfile().data;

    return (
        <Sheet
            visible
            title={terms.title}
            onClose={onClose}
            footer={
                <>
                    <WriteError write={write} />
                    <Button label="Agree and turn on" busy={write.isBusy} onPress={onAgree} />
                </>
            }
        >
            {terms.paragraphs.map((paragraph) => (
                <AppText key={paragraph} color="muted">
                    {paragraph}
                </AppText>
            ))}
            {profile && <Notice icon={Mail}>Notices will go to {profile.email}.</Notice>}
            <AppText variant="strong">{terms.agreement}</AppText>
        </Sheet>
    );
}
