<!-- Generated from assets/icon/plate.svg by scripts/exportIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.4"
        android:scaleY="0.4"
        android:translateX="26.2"
        android:translateY="31.6">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M24.42 5.38H114.58A19.04 19.04 0 0 1 133.62 24.42V87.58A19.04 19.04 0 0 1 114.58 106.62H24.42A19.04 19.04 0 0 1 5.38 87.58V24.42A19.04 19.04 0 0 1 24.42 5.38Z M24.42 9.86A14.56 14.56 0 0 0 9.86 24.42V87.58A14.56 14.56 0 0 0 24.42 102.14H114.58A14.56 14.56 0 0 0 129.14 87.58V24.42A14.56 14.56 0 0 0 114.58 9.86Z M51.45 76.38V47.26Q49.52 48.49 47.4 49.13Q45.27 49.77 43.06 49.59V41.09Q44.63 41.21 46.29 40.39Q47.95 39.58 49.58 38.24Q51.21 36.9 52.49 35.62H60.36V76.38Z M71.25 76.38L86.21 44.24H67.17V35.62H96.58V42.37L81.61 76.38Z" />
    </group>
</vector>
