import { type ReactElement, useEffect, useState } from "react";
import { useApi } from "../../api/apiContext";
import Button from "../../components/buttons/Button";
import AppText from "../../components/text/AppText";
import { dial } from "../../device/dial";
import { themedStyles } from "../../styles/themedStyles";
import { ignoreFailure } from "../../utils/ignoreFailure";

interface SupportLineProps {
    question: string;
}

/** The way out for someone whom a page cannot help. */
export default function SupportLine({ question }: SupportLineProps): ReactElement | null {
    const styles = useStyles();
    const api = useApi();
    const [phone, setPhone] = useState<string>();

    useEffect(() => {
        api.company().then(({ supportPhone }) => setPhone(supportPhone), ignoreFailure);
    }, [api]);

    if (!phone) return null;
    return (
        <>
            <AppText color="muted" align="center" style={styles.question}>
                {question}
            </AppText>
            <Button kind="link" label={`Call ${phone}`} onPress={() => dial(phone)} />
        </>
    );
}

const useStyles = themedStyles(({ spacing }) => ({
    question: { marginTop: spacing.m },
}));
