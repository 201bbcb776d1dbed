import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

/** Returns a react-hook-form form that starts at `defaultValues` and validates with a zod `schema`. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}
