import type { LucideIcon } from "lucide-react-native";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Shield from "lucide-react-native/icons/shield";
import UserPen from "lucide-react-native/icons/user-pen";
import Wrench from "lucide-react-native/icons/wrench";
import type { AuditCategory } from "../../../rules/terms";
import type { Tone } from "../../theme/theme";

export const EVENT_LOOKS: Record<AuditCategory, { name: string; icon: LucideIcon; tone: Tone }> = {
    transaction: { name: "Transaction", icon: ArrowLeftRight, tone: "indigo" },
    maintenance: { name: "Account maintenance", icon: Wrench, tone: "indigo" },
    profile: { name: "Profile change", icon: UserPen, tone: "amber" },
    security: { name: "Security", icon: Shield, tone: "amber" },
};
