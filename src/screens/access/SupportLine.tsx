import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { useApi } from "../../api/apiContext";
import { useTheme } from "../../theme/themeContext";
import { ignoreFailure } from "../../utils/ignoreFailure";
import CallUs from "./CallUs";

interface SupportLineProps {
    question: string;
}

/** The foot of a page from before signing in, when there is no cache to read the number from. */
export default function SupportLine({ question }: SupportLineProps): ReactElement {
    const { spacing } = useTheme();
    const api = useApi();
    const [phone, setPhone] = useState<string>();

    useEffect(() => {
        api.company().then(({ supportPhone }) => setPhone(supportPhone), ignoreFailure);
    }, [api]);

    return (
        <View style={{ marginTop: spacing.m }}>
            <CallUs question={question} phone={phone} />
        </View>
    );
}
