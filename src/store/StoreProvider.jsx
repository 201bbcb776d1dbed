import { Fragment, useEffect, useState } from "react";
import { useStore } from "zustand";

import { createAuth } from "./auth";
import { AuthContext, ServicesContext, SessionContext } from "./hooks";

/** Provides the services and both stores. Its children remount when the signed-in user changes. */
export default function StoreProvider({ services, children }) {
  const [auth] = useState(() => createAuth(services));
  const session = useStore(auth.store, (state) => state.session);

  useEffect(() => {
    auth.start();
    return auth.stop;
  }, [auth]);

  return (
    <ServicesContext value={services}>
      <AuthContext value={auth}>
        <SessionContext value={session}>
          <Fragment key={session?.userId}>{children}</Fragment>
        </SessionContext>
      </AuthContext>
    </ServicesContext>
  );
}
