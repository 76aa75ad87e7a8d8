import Download from "lucide-react-native/icons/download";
import FileCode from "lucide-react-native/icons/file-code";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { type ReactElement, useState } from "react";
import type { ExportQuery } from "../../../contract/history";
import { useWrite } from "../../api/useWrite";
import Button from "../../components/buttons/Button";
import IconButton from "../../components/buttons/IconButton";
import type { TileOption } from "../../components/choices/ChoiceTile";
import ChoiceTiles from "../../components/choices/ChoiceTiles";
import Sheet from "../../components/overlays/Sheet";
import WriteError from "../../components/status/WriteError";
import AppText from "../../components/text/AppText";
import { shareExport } from "../../device/files";
import type { HistoryFiltering } from "./useHistoryFilter";

type ExportFormat = ExportQuery["format"];

const FORMATS: TileOption<ExportFormat>[] = [
    { value: "csv", label: "CSV", description: "For a spreadsheet", icon: FileSpreadsheet },
    { value: "ofx", label: "OFX", description: "For personal finance software", icon: FileCode },
];

interface ExportButtonProps {
    accountId?: string;
    filtering: HistoryFiltering;
}

export default function ExportButton({ accountId, filtering }: ExportButtonProps): ReactElement {
    const [isOpen, setIsOpen] = useState(false);
    const [format, setFormat] = useState<ExportFormat>("csv");
    const exporting = useWrite(
        (api) =>
            shareExport(`fourbell-transactions.${format}`, format, () =>
                api.exportHistory(accountId, { ...filtering.filter, format }),
            ),
        { refreshes: false, onSuccess: () => setIsOpen(false) },
    );

    function close(): void {
        exporting.reset();
        setIsOpen(false);
    }

    return (
        <>
            <IconButton
                raised={accountId === undefined}
                icon={Download}
                label="Export"
                onPress={() => setIsOpen(true)}
            />
            <Sheet
                visible={isOpen}
                title="Export transactions"
                onClose={close}
                footer={
                    <Button
                        icon={Download}
                        label={`Export ${format.toUpperCase()}`}
                        busy={exporting.isBusy}
                        onPress={exporting.run}
                    />
                }
            >
                <AppText color="muted">
                    {filtering.isFiltered
                        ? "The file holds every transaction that matches your search and filters."
                        : "The file holds this whole history."}
                </AppText>
                <ChoiceTiles label="Format" options={FORMATS} value={format} onChange={setFormat} />
                <WriteError write={exporting} />
            </Sheet>
        </>
    );
}
