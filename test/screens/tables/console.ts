export const consoleScreens = [{ name: "console/tickets", as: "agent", path: "/console/tickets" }]
