import type { ReactElement } from "react";
import type { Fund } from "../../../contract/funds";
import { formatNav } from "../../../rules/format";
import GradientCard from "../../components/cards/GradientCard";
import AppText from "../../components/text/AppText";
import BigFigure from "../../components/text/BigFigure";
import { asOfWords } from "../accounts/accountLook";

interface NavCardProps {
    fund: Fund;
}

export default function NavCard({ fund: { nav, navDate } }: NavCardProps): ReactElement {
    return (
        <GradientCard kind="navy">
            <AppText color="white">Price per share (NAV)</AppText>
            <BigFigure color="white">{nav ? formatNav(nav) : "No price yet"}</BigFigure>
            <AppText color="white">
                {navDate
                    ? asOfWords(navDate)
                    : "The first comes after the fund’s first day of trading."}
            </AppText>
        </GradientCard>
    );
}
