import Landmark from "lucide-react-native/icons/landmark";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useEffect, useState } from "react";
import { useBankLinks } from "../../api/queries";
import { useRefreshAll } from "../../api/useRefreshAll";
import Button from "../../components/buttons/Button";
import EmptyCard from "../../components/cards/EmptyCard";
import InnerPage from "../../components/layout/InnerPage";
import Stack from "../../components/layout/Stack";
import QueryState from "../../components/status/QueryState";
import StaleBanner from "../../components/status/StaleBanner";
import { recoverFocus } from "../../device/pageFocus";
import type { ScreenProps } from "../../navigation/routes";
import AddBankSheet from "./AddBankSheet";
import BankCard from "./BankCard";

export default function BanksScreen({ route }: ScreenProps<"Banks">): ReactElement {
    const query = useBankLinks();
    const refresh = useRefreshAll();
    const [isAdding, setIsAdding] = useState(false);
    const add = { label: "Add a bank", onPress: () => setIsAdding(true) };

    // A sheet returns the focus to the button that opened it, which the new list may lack.
    useEffect(recoverFocus, [query.data]);

    return (
        <InnerPage
            title="Banks"
            subtitle="For purchases and payouts"
            onRefresh={refresh}
            footer={Boolean(query.data?.length) && <Button icon={Plus} {...add} />}
        >
            <StaleBanner query={query} />
            <QueryState query={query}>
                {(banks) =>
                    banks.length === 0 ? (
                        <EmptyCard
                            icon={Landmark}
                            title="No bank yet"
                            message="Link a bank to pay for purchases and receive money from sales."
                            action={add}
                        />
                    ) : (
                        <Stack>
                            {banks.map((bank) => (
                                <BankCard
                                    key={bank.id}
                                    bank={bank}
                                    banks={banks}
                                    startsVerifying={bank.id === route.params?.verify}
                                />
                            ))}
                        </Stack>
                    )
                }
            </QueryState>
            <AddBankSheet visible={isAdding} onClose={() => setIsAdding(false)} />
        </InnerPage>
    );
}
