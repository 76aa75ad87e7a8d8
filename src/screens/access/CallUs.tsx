import type { ReactElement } from "react";
import { View } from "react-native";
import Button from "../../components/buttons/Button";
import AppText from "../../components/text/AppText";
import { dial } from "../../device/dial";

interface CallUsProps {
    question: string;
    phone: string | undefined;
}

/** The way out for someone whom a page cannot help. */
export default function CallUs({ question, phone }: CallUsProps): ReactElement | null {
    if (!phone) return null;
    return (
        <View>
            <AppText color="muted" align="center">
                {question}
            </AppText>
            <Button kind="link" label={`Call ${phone}`} onPress={() => dial(phone)} />
        </View>
    );
}
