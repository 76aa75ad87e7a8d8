// Loaded ahead of a production process. The system's time stands where the test last put it, so
// no cutoff, morning or new minute falls inside a test unless the test says so.

let nowMs = Number(process.env.STOPPED_AT_MS);

Date.now = () => nowMs;
globalThis.Date = new Proxy(Date, {
    construct: (target, values, subclass) =>
        Reflect.construct(target, values.length > 0 ? values : [nowMs], subclass),
});

process.on("message", (movedToMs) => (nowMs = movedToMs));
// A test run that is itself killed leaves no server behind.
process.on("disconnect", () => process.exit(1));
process.channel.unref();
