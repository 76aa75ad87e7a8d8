import type { BigSource } from "big.js";
import type { ReactElement } from "react";
import { formatSignedDollars } from "../../../rules/format";
import AppText from "../../components/text/AppText";
import type { TextVariant } from "../../styles/textStyles";
import { gainColor } from "./accountLook";

interface GainTextProps {
    gain: BigSource;
    variant?: TextVariant;
}

export default function GainText({ gain, variant }: GainTextProps): ReactElement {
    return (
        <AppText variant={variant} color={gainColor(gain)} align="right">
            {formatSignedDollars(gain)}
        </AppText>
    );
}
