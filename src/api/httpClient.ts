import { type AxiosRequestConfig, type AxiosResponse, create, isAxiosError } from "axios";
import type { ApiErrorBody } from "../../contract/common";
import type { Call } from "./api";
import { ApiError } from "./apiError";

const TIMEOUT_MS = 15_000;

interface HttpClient {
    connect: (startCall: () => Call) => void;
    get: <Reply>(url: string, params?: object) => Promise<Reply>;
    post: <Reply>(url: string, data?: object) => Promise<Reply>;
    put: <Reply>(url: string, data: object) => Promise<Reply>;
    patch: <Reply>(url: string, data: object) => Promise<Reply>;
    remove: (url: string) => Promise<void>;
    download: (url: string, params?: object) => Promise<ArrayBuffer>;
}

function refusalIn({
    data,
    headers,
}: AxiosResponse<ApiErrorBody | ArrayBuffer>): Partial<ApiErrorBody> {
    if (!String(headers["content-type"]).includes("json")) return {};
    // The refusal of a download arrives as bytes, as the file would have.
    return "byteLength" in data
        ? (JSON.parse(new TextDecoder().decode(data)) as ApiErrorBody)
        : data;
}

function toApiError(failure: unknown): ApiError {
    if (!isAxiosError<ApiErrorBody | ArrayBuffer>(failure)) throw failure;
    const { code, response } = failure;
    if (!response?.status) return new ApiError(code === "ETIMEDOUT" ? "timeout" : "offline");
    if (response.status >= 500) return new ApiError("server", response.status);
    return new ApiError("refused", response.status, refusalIn(response));
}

export function createHttpClient(baseURL: string): HttpClient {
    const http = create({
        baseURL,
        timeout: TIMEOUT_MS,
        transitional: { clarifyTimeoutError: true },
    });
    let startCall: (() => Call) | undefined;

    async function send<Reply>(request: AxiosRequestConfig): Promise<Reply> {
        const call = startCall?.();
        const headers = {
            ...(call?.token && { authorization: `Bearer ${call.token}` }),
            ...(call?.isBackground && request.method === "get" && { "x-background": "1" }),
        };
        try {
            const { data } = await http.request<Reply>({ ...request, headers });
            call?.onEnd();
            return data;
        } catch (failure) {
            const error = toApiError(failure);
            call?.onEnd(error);
            throw error;
        }
    }

    return {
        connect: (start) => {
            startCall = start;
        },
        get: (url, params) => send({ method: "get", url, params }),
        post: (url, data = {}) => send({ method: "post", url, data }),
        put: (url, data) => send({ method: "put", url, data }),
        patch: (url, data) => send({ method: "patch", url, data }),
        remove: (url) => send({ method: "delete", url }),
        download: (url, params) =>
            send({ method: "get", url, params, responseType: "arraybuffer" }),
    };
}
