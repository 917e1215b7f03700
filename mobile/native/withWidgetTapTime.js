const fs = require('node:fs');
const path = require('node:path');

const { withFinalizedMod } = require('expo/config-plugins');

const providerSource = (javaPackage, name) => `package ${javaPackage};

import android.content.Context;
import android.content.Intent;
import android.os.Bundle;

import com.reactnativeandroidwidget.RNWidgetProvider;

public class ${name} extends RNWidgetProvider {
    @Override
    public void onReceive(Context context, Intent intent) {
        Bundle data = intent.getBundleExtra("clickActionData");
        if (data != null) {
            data.putDouble("madeAt", System.currentTimeMillis());
            intent.putExtra("clickActionData", data);
        }
        super.onReceive(context, intent);
    }
}
`;

/**
 * react-native-android-widget hands a tap to JavaScript through WorkManager, which may hold it back,
 * and without its time. This replaces the empty provider class that it writes with one that adds it.
 */
module.exports = (config, { name }) =>
  withFinalizedMod(config, [
    'android',
    (mod) => {
      const javaPackage = `${mod.android.package}.widget`;
      const sources = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/java');
      const file = path.join(sources, ...javaPackage.split('.'), `${name}.java`);
      fs.writeFileSync(file, providerSource(javaPackage, name));
      return mod;
    },
  ]);
