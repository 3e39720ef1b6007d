import {createSelectorCreator, lruMemoize} from 'reselect';

/** Keeps one result. The default keeps one for every input that is still alive, such as each link of a trail. */
export const createLatestSelector = createSelectorCreator(lruMemoize);
