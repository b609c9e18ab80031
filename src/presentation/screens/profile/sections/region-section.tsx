import type { ReactElement } from 'react';
import { saveSetting } from '@application/profile/profile-actions';
import { HEMISPHERES, UNIT_SYSTEMS } from '@domain/profile/profile';
import { showErrorNotice } from '@presentation/base/notices/notice-store';
import { AppText } from '@presentation/base/widgets/app-text';
import { Card } from '@presentation/base/widgets/card';
import { RadioChips } from '@presentation/base/widgets/chip-groups';
import { Section } from '@presentation/base/widgets/section';
import { profileText } from '@presentation/i18n/profile-text';
import { useProfile, useSession } from '@presentation/session/session-context';

export function RegionSection(): ReactElement {
  const session = useSession();
  const { hemisphere, units } = useProfile();
  return (
    <Section label={profileText.regionSection}>
      <Card>
        <AppText variant="bodyStrong">{profileText.units}</AppText>
        <RadioChips
          label={profileText.units}
          values={UNIT_SYSTEMS}
          selectedValue={units}
          getLabel={(value) => profileText.unitSystems[value]}
          onSelect={(value) => saveSetting(session, { kind: 'units', value }).catch(showErrorNotice)}
        />
        <AppText variant="bodyStrong">{profileText.hemisphere}</AppText>
        <RadioChips
          label={profileText.hemisphere}
          values={HEMISPHERES}
          selectedValue={hemisphere}
          getLabel={(value) => profileText.hemispheres[value]}
          onSelect={(value) => saveSetting(session, { kind: 'hemisphere', value }).catch(showErrorNotice)}
        />
      </Card>
    </Section>
  );
}
