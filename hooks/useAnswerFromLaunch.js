import { useStore } from 'react-redux';

/**
 * Options for a query that the launch has already made. Until the socket has opened, that answer
 * need not be asked for again: the socket begins by saying whether anything has changed since.
 */
export default function useAnswerFromLaunch() {
  return { refetchOnMountOrArgChange: Boolean(useStore().getState().live.board) };
}
