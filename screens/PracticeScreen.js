import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import FreePlayCard from '../components/practice/FreePlayCard';
import LessonCard from '../components/practice/LessonCard';
import UnfinishedRooms from '../components/practice/UnfinishedRooms';
import Welcome from '../components/practice/Welcome';
import Screen from '../components/ui/Screen';
import SectionTitle from '../components/ui/SectionTitle';
import useLessonMarks from '../hooks/useLessonMarks';
import { loadPracticeKit } from '../services/practiceKit';
import { forgetFinishedLesson } from '../store/savedRooms';

export default function PracticeScreen({ navigation }) {
  const { LESSONS } = use(loadPracticeKit());
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const marks = useLessonMarks();

  function openRoom(room) {
    dispatch(forgetFinishedLesson(room));
    navigation.navigate('PracticeRoom', { room });
  }

  return (
    <Screen title={t('practice.title')}>
      <UnfinishedRooms onOpenRoom={openRoom} />
      <Welcome marks={marks} onOpenRoom={openRoom} onGoLive={() => navigation.navigate('Market')} />
      <FreePlayCard onOpenRoom={openRoom} />
      <SectionTitle title={t('practice.lessons')} />
      {LESSONS.map((lesson, index) => (
        <LessonCard
          key={lesson.id}
          lesson={lesson}
          number={index + 1}
          mark={marks[lesson.id]}
          onPress={() => openRoom(lesson.id)}
        />
      ))}
    </Screen>
  );
}
