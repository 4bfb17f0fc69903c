import type { Seed } from "../seedContext";

export const scenarios: Record<string, Seed> = {
  loading: ({ server }) => server.delayRequests(60_000, { path: "/v1/changes" }),
  unreachable: ({ server }) => server.setOnline(false),
  "storage-unreadable"({ services }) {
    services.secureStorage.getItem = () => Promise.reject(new Error("The keychain is locked"));
  },
  // Intl.NumberFormat throws on this currency code while the goal renders.
  crash: ({ seeder }) =>
    seeder.addRow("goals", { title: "Sail", budget: 1, spent: 2, currency: "invalid" }),
};
