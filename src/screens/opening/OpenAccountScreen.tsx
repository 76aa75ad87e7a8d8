import type { ReactElement } from "react";
import { allOf } from "../../api/allOf";
import { useBankLinks, useFunds } from "../../api/queries";
import InnerPage from "../../components/layout/InnerPage";
import QueryState from "../../components/status/QueryState";
import type { ScreenProps } from "../../navigation/routes";
import { startApplication } from "./application";
import Wizard from "./Wizard";

export default function OpenAccountScreen({ route }: ScreenProps<"OpenAccount">): ReactElement {
    const loaded = allOf({ funds: useFunds(), banks: useBankLinks() });

    if (!loaded.data) {
        return (
            <InnerPage title="Open an account">
                <QueryState query={loaded}>{() => null}</QueryState>
            </InnerPage>
        );
    }

    const { funds, banks } = loaded.data;
    const openFunds = funds.filter(({ status }) => status === "open");
    return (
        <Wizard
            funds={openFunds}
            banks={banks}
            startingValues={startApplication(route.params, openFunds, banks)}
        />
    );
}
