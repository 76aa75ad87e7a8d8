import FileText from "lucide-react-native/icons/file-text";
import Landmark from "lucide-react-native/icons/landmark";
import type { ReactElement } from "react";
import { CONSENTS } from "../../../rules/consents";
import { usePreferences } from "../../api/queries";
import Section from "../../components/layout/Section";
import QueryState from "../../components/status/QueryState";
import DeliverySwitch from "./DeliverySwitch";

export default function DeliverySection(): ReactElement {
    const preferences = usePreferences();

    return (
        <Section title="Delivery">
            <QueryState query={preferences}>
                {({ edeliveryStatements, edeliveryTax }) => (
                    <>
                        <DeliverySwitch
                            icon={FileText}
                            title="Statement e-delivery"
                            preference="edeliveryStatements"
                            isOn={edeliveryStatements}
                            terms={CONSENTS.edelivery_statements}
                        />
                        <DeliverySwitch
                            icon={Landmark}
                            title="Tax form e-delivery"
                            preference="edeliveryTax"
                            isOn={edeliveryTax}
                            terms={CONSENTS.edelivery_tax}
                        />
                    </>
                )}
            </QueryState>
        </Section>
    );
}
