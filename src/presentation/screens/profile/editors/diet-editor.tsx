import type { ReactElement } from 'react';
import { saveSetting } from '@application/profile/profile-actions';
import { DIETS } from '@domain/profile/profile';
import { showErrorNotice } from '@presentation/base/notices/notice-store';
import { Banner } from '@presentation/base/widgets/banner';
import { RadioChips } from '@presentation/base/widgets/chip-groups';
import { profileText } from '@presentation/i18n/profile-text';
import { useProfile, useSession } from '@presentation/session/session-context';

export function DietEditor(): ReactElement {
  const session = useSession();
  const { diet } = useProfile();
  return (
    <>
      <RadioChips
        label={profileText.diet}
        values={DIETS}
        selectedValue={diet}
        getLabel={(value) => profileText.diets[value]}
        onSelect={(value) => saveSetting(session, { kind: 'diet', value }).catch(showErrorNotice)}
      />
      <Banner tone="positive" icon="leaf-outline" message={profileText.dietDescriptions[diet]} />
    </>
  );
}
