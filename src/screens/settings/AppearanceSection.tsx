import Monitor from "lucide-react-native/icons/monitor";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";
import ChoiceTiles from "../../components/choices/ChoiceTiles";
import Section from "../../components/layout/Section";
import { useAppearance } from "../../theme/themeContext";

const APPEARANCES = [
    { value: "light", label: "Light", icon: Sun },
    { value: "dark", label: "Dark", icon: Moon },
    { value: "system", label: "System", icon: Monitor },
] as const;

export default function AppearanceSection(): ReactElement {
    const { appearance, setAppearance } = useAppearance();

    return (
        <Section quiet title="Appearance">
            <ChoiceTiles
                across
                label="Theme"
                options={APPEARANCES}
                value={appearance}
                onChange={setAppearance}
            />
        </Section>
    );
}
