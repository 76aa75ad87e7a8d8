import { screen, waitFor } from "@testing-library/react-native";
import { createFakeApi } from "../support/fakeApi/createFakeApi";
import { phone, setDeviceOnline } from "../support/phone";
import { choose } from "../support/pickers";
import { expectToast, flip, press, renderApp } from "../support/renderApp";

const TAX_FORMS = "Tax form e-delivery";

test("a document is downloaded and handed to the system's viewer", async () => {
    await renderApp({ path: "/documents" });
    await press(/Form 1099-DIV/);
    await waitFor(() =>
        expect(phone.shared).toEqual([
            { uri: expect.stringMatching(/dividends\.pdf$/), mimeType: "application/pdf" },
        ]),
    );
});

test("a download that fails can be tried again", async () => {
    const { api } = await renderApp({ path: "/documents" });
    await screen.findByText(/Form 1099-DIV/);
    api.switches.serverError = true;
    await press(/Form 1099-DIV/);
    expect(phone.shared).toEqual([]);

    api.switches.serverError = false;
    await press("Try again");
    await waitFor(() => expect(phone.shared).toHaveLength(1));
});

test("filters narrow the list, and one that matches nothing can be cleared", async () => {
    await renderApp({ path: "/documents" });
    await choose("Kind", "Tax forms");
    await screen.findByText(/Form 1099-DIV/);
    expect(screen.queryByText(/fourth quarter/)).toBeNull();

    await choose("Account", "Traditional IRA ••••\u00A07730");
    await press("Show all documents");
    expect(await screen.findByText(/fourth quarter/)).toBeOnTheScreen();
});

test("with no documents, it says when they will come", async () => {
    const api = createFakeApi();
    api.state.documents = [];
    await renderApp({ api, path: "/documents" });
    expect(await screen.findByText("No documents yet")).toBeOnTheScreen();
});

test("e-delivery turns off at once, and on only after its disclosure is agreed to", async () => {
    const { api } = await renderApp({ path: "/documents" });
    await flip(TAX_FORMS, false);
    await expectToast("Tax form e-delivery is off");
    expect(api.state.preferences).toMatchObject({ edeliveryTax: false, edeliveryStatements: true });

    await flip(TAX_FORMS, true);
    expect(screen.getByText("Notices will go to mvega@example.com.")).toBeOnTheScreen();
    await press("Close");
    expect(api.state.preferences.edeliveryTax).toBe(false);

    await flip(TAX_FORMS, true);
    await press("Agree and turn on");
    await expectToast("Tax form e-delivery is on");
    expect(api.state.preferences.edeliveryTax).toBe(true);
});

test("offline, the switch stays as it was and says why", async () => {
    await renderApp({ path: "/documents" });
    await screen.findByLabelText(TAX_FORMS);
    await setDeviceOnline(false);
    await flip(TAX_FORMS, false);

    expect(await screen.findByText(/offline\. Try again when connected\./)).toBeOnTheScreen();
    expect(screen.getAllByText(/^On: /)).toHaveLength(2);
});
