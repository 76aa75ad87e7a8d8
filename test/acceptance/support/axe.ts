import { AxeBuilder } from "@axe-core/playwright";

/** Each fault that axe finds on the page as it stands, with WCAG 2.2's target size switched on. */
export async function axeFaults(page) {
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ["violations"], rules: { "target-size": { enabled: true } } })
        .analyze();
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
