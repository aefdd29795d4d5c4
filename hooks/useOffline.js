import { useSelector } from 'react-redux';

export default function useOffline() {
  return useSelector((state) => state.connection.offline);
}
