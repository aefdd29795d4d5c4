import { useSelector } from 'react-redux';
import { markAfter } from '../rules/practice/progress';
import { selectUnsent } from '../store/lessons';
import useProfile from './useProfile';

/** 'tried' or 'passed' by lesson, counting results that the server has yet to hear of. */
export default function useLessonMarks() {
  const marks = { ...useProfile().lessons };
  for (const { id, passed } of useSelector(selectUnsent)) marks[id] = markAfter(marks[id], passed);
  return marks;
}
