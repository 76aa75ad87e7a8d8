import ChevronRight from "lucide-react-native/icons/chevron-right";
import FileCheck from "lucide-react-native/icons/file-check";
import FileText from "lucide-react-native/icons/file-text";
import Landmark from "lucide-react-native/icons/landmark";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import type { Account } from "../../../contract/accounts";
import type { AccountDocument } from "../../../contract/documents";
import { isDay } from "../../../rules/days";
import { formatDay } from "../../../rules/format";
import { useWrite } from "../../api/useWrite";
import StatusPill from "../../components/feedback/StatusPill";
import Row from "../../components/layout/Row";
import CardRow from "../../components/rows/CardRow";
import type { RowHeadProps } from "../../components/rows/RowHead";
import WriteError from "../../components/status/WriteError";
import { openPdf } from "../../device/files";
import { useTheme } from "../../theme/themeContext";
import { accountName } from "../../utils/accountNames";

const KIND_LOOKS: Record<AccountDocument["kind"], Pick<RowHeadProps, "icon" | "tone">> = {
    statement: { icon: FileText, tone: "indigo" },
    tax_form: { icon: Landmark, tone: "amber" },
    confirm: { icon: FileCheck },
};

interface DocumentRowProps {
    document: AccountDocument;
    account: Account | undefined;
}

export default function DocumentRow({ document, account }: DocumentRowProps): ReactElement {
    const { id, kind, period, title, fileName, corrected } = document;
    const { colors } = useTheme();
    const opening = useWrite((api) => openPdf(fileName, () => api.documentFile(id)), {
        refreshes: false,
    });
    const subtitle = [isDay(period) && formatDay(period), account && accountName(account)]
        .filter(Boolean)
        .join(" · ");

    return (
        <>
            <CardRow
                {...KIND_LOOKS[kind]}
                title={title}
                subtitle={subtitle}
                onPress={opening.run}
                trailing={
                    opening.isBusy ? (
                        <ActivityIndicator accessibilityLabel="Opening" color={colors.indigo} />
                    ) : (
                        <ChevronRight size={20} color={colors.muted} />
                    )
                }
            >
                {corrected && (
                    <Row>
                        <StatusPill label="Corrected" tone="amber" />
                    </Row>
                )}
            </CardRow>
            <WriteError write={opening} />
        </>
    );
}
