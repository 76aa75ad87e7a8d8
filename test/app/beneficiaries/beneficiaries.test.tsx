import { screen } from "@testing-library/react-native";
import { createFakeApi } from "../support/fakeApi/createFakeApi";
import { choose, chooseDate } from "../support/pickers";
import { expectToast, fill, press, renderApp } from "../support/renderApp";

function person(fullName, type, percent) {
    return {
        id: fullName,
        fullName,
        relationship: "Child",
        birthDate: "2012-03-15",
        type,
        percent,
    };
}

function renderWith(people) {
    const api = createFakeApi();
    api.state.beneficiaries.ira = people;
    return renderApp({ api, path: "/accounts/ira/beneficiaries" });
}

async function addPrimary(fullName, percent) {
    await press("Add a primary beneficiary");
    await fill("Full name", fullName);
    await choose("Relationship", "Child");
    await chooseDate("Date of birth", "2012-03-15");
    await fill("Percent", percent);
    await press("Add to the list");
}

test("60% and 30% are refused, and saved once they total 100%", async () => {
    const { api } = await renderWith([]);
    await addPrimary("Lucía Vega", "60");
    await addPrimary("Mateo Vega", "30%");
    expect(screen.getByText("10% still to assign")).toBeOnTheScreen();
    await press("Save beneficiaries");
    expect(screen.getByText(/must total 100%/)).toBeOnTheScreen();
    expect(api.state.beneficiaries.ira).toEqual([]);

    await press(/Mateo Vega/);
    await fill("Percent", "40");
    await press("Update");
    await press("Save beneficiaries");
    await expectToast("Beneficiaries saved");
    expect(api.state.beneficiaries.ira).toMatchObject([
        {
            fullName: "Lucía Vega",
            relationship: "Child",
            birthDate: "2012-03-15",
            type: "primary",
            percent: 60,
        },
        { fullName: "Mateo Vega", percent: 40 },
    ]);
});

test("splitting evenly gives whole percents to one group, and leaves the other alone", async () => {
    const { api } = await renderWith([
        person("Ana", "primary", 100),
        person("Ben", "contingent", 80),
        person("Cai", "contingent", 10),
        person("Dov", "contingent", 10),
    ]);
    await press("Split evenly among contingent beneficiaries");
    await press("Save beneficiaries");
    await expectToast("Beneficiaries saved");
    expect(api.state.beneficiaries.ira.map(({ percent }) => percent)).toEqual([100, 34, 33, 33]);
});

test("contingent beneficiaries need a primary, but the whole set may be emptied", async () => {
    const { api } = await renderWith([
        person("Ana", "primary", 100),
        person("Cai", "contingent", 100),
    ]);
    await press(/Ana/);
    await press("Remove");
    await press("Save beneficiaries");
    expect(screen.getByText(/Add a primary beneficiary before/)).toBeOnTheScreen();

    await press(/Cai/);
    await press("Remove");
    await press("Save beneficiaries");
    await expectToast("Beneficiaries saved");
    expect(api.state.beneficiaries.ira).toEqual([]);
});

test("an unfinished entry says what it lacks, and is not closed without a question", async () => {
    await renderWith([]);
    await press("Add a primary beneficiary");
    await fill("Full name", "Lucía Vega");
    await fill("Percent", "33.3");
    await press("Add to the list");
    expect(screen.getByText("Choose a relationship.")).toBeOnTheScreen();
    expect(screen.getByText("Enter a whole percent from 1 to 100.")).toBeOnTheScreen();

    await press("Close");
    await press("Keep editing");
    expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Lucía Vega");
});

test("a save that times out keeps the changes, to be tried again", async () => {
    const { api } = await renderWith([person("Ana", "primary", 70), person("Ben", "primary", 30)]);
    await press(/Split evenly/);
    api.switches.timeout = true;
    await press("Save beneficiaries");
    expect(screen.getAllByText("50%")).toHaveLength(2);

    api.switches.timeout = false;
    await press("Try again");
    await expectToast("Beneficiaries saved");
    expect(api.state.beneficiaries.ira.map(({ percent }) => percent)).toEqual([50, 50]);
});

test("an account with twenty beneficiaries takes no more", async () => {
    await renderWith(
        Array.from({ length: 20 }, (_, index) => person(`Heir ${index}`, "primary", 5)),
    );
    expect(
        await screen.findByText("An account can have at most 20 beneficiaries."),
    ).toBeOnTheScreen();
    expect(screen.queryByText("Add a primary beneficiary")).toBeNull();
});
