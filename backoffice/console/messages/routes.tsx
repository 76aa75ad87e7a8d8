import { discardMessage, listUnsentMessages } from "../../../server/messages/unsent";
import { readId } from "../http/forms";
import { type ConsoleRoute } from "../http/route";
import MessagesPage from "./MessagesPage";

export const messagesRoute: ConsoleRoute = {
    path: "/messages",
    draw: async ({ services }) => <MessagesPage messages={await listUnsentMessages(services)} />,
    actions: {
        async discard({ services, input, by }) {
            await discardMessage(services, readId(input.subject, "message"), by());
            return { notice: "The message is discarded." };
        },
    },
};
