import { createContext, useContext } from 'react';

export const MemberDataContext = createContext(null);

/** What this device holds for the signed-in member; see `openMemberData`. */
export const useMemberData = () => useContext(MemberDataContext);
