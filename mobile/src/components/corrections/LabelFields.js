import { t } from '@lingui/core/macro';
import { fields } from '@team-attendance/rules';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import SitePicker from '../sites/SitePicker';
import VehiclePicker from '../sites/VehiclePicker';
import { Chips, SelectField, TextField } from '../ui';

/**
 * A form's `site`: `{siteId, siteName?}`. `catalog` is what useCorrectionCatalog gives, and the
 * `likely` sites are offered in one tap. `noneName` says what no site means, where it cannot be chosen.
 */
export function SiteChoiceField({ control, catalog, likely = [], noneName }) {
  const { field } = useController({ control, name: 'site' });
  const [isOpen, setIsOpen] = useState(false);
  const { siteId, siteName } = field.value;

  function choose(site) {
    setIsOpen(false);
    field.onChange(site);
  }

  return (
    <>
      <SelectField
        label={t`Site`}
        icon="location-outline"
        text={siteName ?? ((!siteId && noneName) || catalog.siteOf(siteId).name)}
        onPress={() => setIsOpen(true)}
      />
      {likely.length > 0 && (
        <Chips
          hideLabel
          label={t`Likely sites`}
          options={likely.map(({ id, name }) => ({ value: id, title: name }))}
          value={siteId}
          onChange={(id) => choose({ siteId: id })}
        />
      )}
      {isOpen && (
        <SitePicker
          allowNew
          allowNone={!noneName}
          sites={catalog.sites}
          currentId={siteId}
          onChoose={choose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A form's `vehicleId` and `workType`. A team with no vehicles is not asked for one. */
export function VehicleAndWorkFields({ control, catalog }) {
  const { field: vehicle } = useController({ control, name: 'vehicleId' });
  const [isOpen, setIsOpen] = useState(false);

  function pick(vehicleId) {
    setIsOpen(false);
    vehicle.onChange(vehicleId);
  }

  return (
    <>
      {catalog.vehicles.length > 0 && (
        <SelectField
          label={t`Vehicle`}
          icon="car-outline"
          text={catalog.vehicleName(vehicle.value) ?? t`None`}
          onPress={() => setIsOpen(true)}
        />
      )}
      <TextField control={control} name="workType" rule={fields.workType} label={t`Work type`} />
      {isOpen && (
        <VehiclePicker
          vehicles={catalog.vehicles}
          currentId={vehicle.value}
          onPick={pick}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
