import { registerRootComponent } from "expo";
import { createElement } from "react";
import App from "./App";
import { createHttpApi } from "./src/api/httpApi";

const api = createHttpApi(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => createElement(App, { api }));
