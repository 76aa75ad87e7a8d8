import CloudAlert from "lucide-react-native/icons/cloud-alert";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../utils/useAnnouncement";
import EmptyCard from "../cards/EmptyCard";

interface LoadFailureProps {
    title: string;
    message: string;
    onRetry: () => void;
}

/** Stands in for what could not be shown. Screen readers say it as it appears. */
export default function LoadFailure({ title, message, onRetry }: LoadFailureProps): ReactElement {
    useAnnouncement(`${title}. ${message}`);

    return (
        <View role="alert" style={styles.frame}>
            <EmptyCard
                icon={CloudAlert}
                title={title}
                message={message}
                action={{ label: "Try again", onPress: onRetry }}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { maxWidth: "100%" },
});
