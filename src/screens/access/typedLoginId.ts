import { createContext, useContext } from "react";

type TypedLoginId = [loginId: string, keep: (loginId: string) => void];

/** The user ID goes from page to page here, since a route's parameters end up in its address. */
export const TypedLoginIdContext = createContext<TypedLoginId | null>(null);

export function useTypedLoginId(): TypedLoginId {
    const typed = useContext(TypedLoginIdContext);
    if (!typed) throw new Error("useTypedLoginId is for the screens before signing in");
    return typed;
}
