import { createContext, use } from "react";
import { useStore } from "zustand";

export const ServicesContext = createContext(null);
export const AuthContext = createContext(null);
export const SessionContext = createContext(null);

export function useServices() {
  return use(ServicesContext);
}

export function useAuthState(selector) {
  return useStore(use(AuthContext).store, selector);
}

export function useAuthActions() {
  return use(AuthContext).actions;
}

/** Only while signed in. `selector` must return a stable reference for an unchanged state. */
export function useSessionState(selector) {
  return useStore(use(SessionContext).store, selector);
}

/** Only while signed in. Every asynchronous action rejects with an AppError. */
export function useActions() {
  return use(SessionContext).actions;
}
