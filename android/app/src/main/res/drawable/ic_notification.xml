<!-- The mark of assets/icon.svg, in a heavier line. Android draws only its shape. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="24dp" android:height="24dp" android:viewportWidth="1024" android:viewportHeight="1024">
  <group android:pivotX="512" android:pivotY="512" android:scaleX="1.22" android:scaleY="1.22">
    <path android:strokeColor="#FFFFFF" android:strokeWidth="48" android:strokeLineCap="round" android:strokeLineJoin="round"
      android:pathData="M214 580l-58-8q-24-4-25-28l-1-42q0-26 26-29l84-11c50-38 96-64 184-66h70c58 1 104 32 156 70 90 6 160 16 218 32q24 7 25 32v24q-1 24-25 26h-32M386 580H664M250 578a50 50 0 1 0 100 0a50 50 0 1 0 -100 0M700 578a50 50 0 1 0 100 0a50 50 0 1 0 -100 0"/>
  </group>
</vector>
