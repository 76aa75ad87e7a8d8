import { fork } from "node:child_process";
import { once } from "node:events";

/** Every test starts at this moment: Wednesday, 10:00 am Eastern. */
export const START = "2027-03-10T10:00:00-05:00";

/** Starts serverProcess.ts, and gives a way to ask things of it. */
export function startServerHost() {
    const child = fork(new URL("./serverProcess.ts", import.meta.url), {
        execArgv: ["--import", "tsx"],
        env: { ...process.env, NODE_OPTIONS: "" },
    });
    const died = once(child, "exit").then(() => [{ error: "The server's process ended." }]);
    return {
        async ask(action, details = {}) {
            child.send({ action, ...details });
            const [{ result, error }] = await Promise.race([once(child, "message"), died]);
            if (error) throw new Error(error);
            return result;
        },
        end: () => child.kill(),
    };
}
