import { createContext, use } from 'react';

export const SecondLoadContext = createContext({});

/** What `src/shell/secondLoad.js` exports, which arrives once the first screen is up, as a query for `Loaded`. */
export const useSecondLoad = () => use(SecondLoadContext);

/** A part that the first screen can open without. It shows once the second load has brought it. */
export const laterPart = (pickPart) =>
  function LaterPart(props) {
    const { data } = useSecondLoad();
    const Part = data && pickPart(data);
    return Part && <Part {...props} />;
  };
