<?xml version="1.0" encoding="utf-8"?>
<!-- assets/logo.svg, centred in the adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="30" android:translateY="30">
        <path android:fillColor="#BC88F4" android:pathData="M6,5h6a3,3 0 0 1 3,3v32a3,3 0 0 1 -3,3h-6a3,3 0 0 1 -3,-3v-32a3,3 0 0 1 3,-3z" />
        <path android:fillColor="#36CAF1" android:pathData="M20.5,13h5a3,3 0 0 1 3,3v24a3,3 0 0 1 -3,3h-5a3,3 0 0 1 -3,-3v-24a3,3 0 0 1 3,-3z" />
        <group android:pivotX="40.5" android:pivotY="42.5" android:rotation="-8">
            <path android:fillColor="#F9AD26" android:pathData="M38,8.5h5a3,3 0 0 1 3,3v28a3,3 0 0 1 -3,3h-5a3,3 0 0 1 -3,-3v-28a3,3 0 0 1 3,-3z" />
        </group>
    </group>
</vector>
