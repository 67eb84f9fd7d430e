import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isAllergenId } from '../../domain/allergens/allergen';
import type { QuestionId } from '../../hooks/profile/profileFormSchema';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useNavigator } from '../../hooks/useNavigator';
import { selectProfile } from '../../store/profile/profileSlice';
import type { IconName } from '../common/Icon';
import { LinkRow } from '../common/LinkRow';
import { ListCard } from '../common/ListCard';
import { Section } from '../common/Section';

interface AnswerRow {
  questionId: Exclude<QuestionId, 'coach'>;
  icon: IconName;
  summary: string;
}

function useAnswerRows(): AnswerRow[] {
  const { t } = useTranslation(['profile', 'onboarding', 'common']);
  const { formatBodyWeight, formatHeight, formatMoney } = useFormatters();
  const profile = useAppSelector(selectProfile);
  const about = [profile.birthYear, profile.sex && t(`onboarding:about.${profile.sex}`)].filter(
    Boolean,
  );
  const goals = profile.goals.map(goal => t(`onboarding:goals.${goal}.title`));
  const allergies = profile.allergies.map(allergy =>
    isAllergenId(allergy) ? t(`common:allergens.${allergy}`) : allergy,
  );
  const diets = profile.preferences.map(preference => t(`common:diets.${preference}`));
  const budget = formatMoney(profile.budgetPerWeek, 0);
  return [
    { questionId: 'name', icon: 'account', summary: profile.nickname ?? t('answers.notSet') },
    {
      questionId: 'body',
      icon: 'scale-bathroom',
      summary: `${formatBodyWeight(profile.weightKg)} · ${formatHeight(profile.heightCm)}`,
    },
    {
      questionId: 'about',
      icon: 'cake-variant',
      summary: about.join(' · ') || t('answers.notSet'),
    },
    {
      questionId: 'activity',
      icon: 'run',
      summary: t(`onboarding:activity.${profile.activity}.title`),
    },
    { questionId: 'goals', icon: 'flag', summary: goals.join(', ') },
    {
      questionId: 'allergies',
      icon: 'peanut-off',
      summary: allergies.join(', ') || t('answers.none'),
    },
    { questionId: 'diet', icon: 'leaf', summary: diets.join(', ') || t('answers.anyDiet') },
    {
      questionId: 'household',
      icon: 'cart',
      summary: t('answers.household', { count: profile.householdSize, budget }),
    },
  ];
}

/** The onboarding answers, each opening its question for editing. */
export function AnswerList(): ReactElement {
  const { t } = useTranslation('profile');
  const navigator = useNavigator();
  return (
    <Section title={t('sections.answers')}>
      <ListCard>
        {useAnswerRows().map(({ questionId, icon, summary }) => (
          <LinkRow
            key={questionId}
            icon={icon}
            title={t(`questions.${questionId}`)}
            subtitle={summary}
            onPress={() => navigator.navigate('EditAnswer', { questionId })}
          />
        ))}
        <LinkRow
          icon="account-group"
          title={t('links.members')}
          subtitle={t('links.membersSummary')}
          onPress={() => navigator.navigate('Household')}
        />
      </ListCard>
    </Section>
  );
}
