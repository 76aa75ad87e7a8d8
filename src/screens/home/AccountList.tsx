import type { ReactElement } from "react";
import { View } from "react-native";
import type { Account } from "../../../contract/accounts";
import Button from "../../components/buttons/Button";
import List from "../../components/layout/List";
import Section from "../../components/layout/Section";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { themedStyles } from "../../styles/themedStyles";
import { inUsualOrder } from "../accounts/accountLook";
import AccountCard from "./AccountCard";

interface AccountListProps {
    accounts: readonly Account[];
}

export default function AccountList({ accounts }: AccountListProps): ReactElement {
    const styles = useStyles();
    const navigation = useAppNavigation();
    const positions = accounts.flatMap((account) => account.positions);

    return (
        <Section
            title="Your accounts"
            action={
                <Button
                    kind="link"
                    label="Open an account"
                    onPress={() => navigation.navigate("OpenAccount")}
                />
            }
        >
            <View style={styles.list}>
                <List
                    data={inUsualOrder(accounts)}
                    keyExtractor={({ id }) => id}
                    scrollEnabled={false}
                    renderItem={({ item }) => (
                        <View style={styles.cell}>
                            <AccountCard account={item} among={positions} />
                        </View>
                    )}
                />
            </View>
        </Section>
    );
}

// The list clips its cells, so each keeps room around its card for the shadow.
const useStyles = themedStyles(({ spacing }) => ({
    list: { margin: -spacing.m / 2 },
    cell: { padding: spacing.m / 2 },
}));
