<layer-list xmlns:android="http://schemas.android.com/apk/res/android" android:opacity="opaque">
    <item android:drawable="@color/plate" />
    <item android:drawable="@drawable/launch_plate" android:gravity="center" />
</layer-list>
