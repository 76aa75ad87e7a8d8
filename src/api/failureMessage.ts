import { DeviceError } from "../device/deviceError";
import { ApiError } from "./apiError";

export function failureMessage(error: unknown): string {
    const isFitToShow = error instanceof ApiError || error instanceof DeviceError;
    return isFitToShow ? error.message : "Something went wrong. Try again.";
}
