/** Something that the phone or browser would not do. Its message is fit to show. */
export class DeviceError extends Error {}
