import { createHash } from "node:crypto";

/** A repeatable stream of choices: the same name always gives the same ones. */
export function seededRandom(name) {
    let draws = 0;
    const fraction = () =>
        createHash("sha256").update(`${name} ${draws++}`).digest().readUInt32BE() / 2 ** 32;
    const between = (least, most) => least + Math.floor(fraction() * (most - least + 1));
    return {
        between,
        chance: (probability) => fraction() < probability,
        pick: (items) => items[between(0, items.length - 1)],
        /** Takes `[weight, item]` pairs. */
        weighted(pairs) {
            let point = fraction() * pairs.reduce((total, [weight]) => total + weight, 0);
            return pairs.find(([weight]) => (point -= weight) < 0)[1];
        },
    };
}
